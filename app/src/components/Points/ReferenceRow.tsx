import { View } from 'react-native';
import { useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { NO_VALUE } from '../../services/format/references';
import { IconButton } from '../Common/Button';
import { SteadyText } from '../Common/Figures';
import { Text, type TextProps } from '../Common/Text';
import { useStyles } from './style';

export function ReferenceRow({
    label,
    text,
    type = 'row',
}: {
    label: string;
    text: string | null;
    type?: TextProps['type'];
}) {
    const styles = useStyles();
    const { device, store, reportFailure } = useServices();
    const copy = (reference: string) =>
        reportFailure(
            device
                .copyText(reference)
                .then(() => store.dispatch(noticeShown(`Copied ${reference}`))),
        );
    return (
        <View style={styles.reference}>
            <View style={styles.fill}>
                <Text type="label" tone="muted">
                    {label}
                </Text>
                <SteadyText type={type} text={text ?? NO_VALUE} />
            </View>
            {text && (
                <IconButton label={`Copy ${text}`} icon="content-copy" onPress={() => copy(text)} />
            )}
        </View>
    );
}
