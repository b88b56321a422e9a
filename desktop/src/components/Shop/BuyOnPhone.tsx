import { QRCodeSVG } from 'qrcode.react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../app/src/components/Common/Button';
import { Status } from '../../../../app/src/components/Common/Status';
import { Text } from '../../../../app/src/components/Common/Text';
import { Dialog } from '../../../../app/src/components/Prompts/Overlays';
import { productLink } from '../../../../app/src/navigation/productLinks';
import { useGo } from '../../../../app/src/navigation/useGo';
import type { BuyOnPhoneProps } from '../../../../app/src/ports/Desktop';
import { useAppSelector, useServices } from '../../../../app/src/providers/services';
import { selectSignedIn } from '../../../../app/src/reducer/account.reducer';
import { noticeShown } from '../../../../app/src/reducer/notice.reducer';
import { themedStyles } from '../../../../app/src/theme/theme';

const CHECK_EVERY_MS = 4000;
const SIGN_IN_REASON = 'Sign in, so that a map bought on your phone appears here too.';

const useStyles = themedStyles(() => ({ code: { alignItems: 'center', gap: 4 } }));

function ProductCode({ id, name }: BuyOnPhoneProps['products'][number]) {
    const styles = useStyles();
    const { device, store, reportFailure } = useServices();
    const link = productLink(id);
    const copy = () => device.copyText(link).then(() => store.dispatch(noticeShown('Link copied')));
    return (
        <View style={styles.code}>
            <Text type="strong">{name}</Text>
            <QRCodeSVG value={link} title={`QR code for ${name}`} size={200} marginSize={4} />
            <Text selectable type="detail" tone="muted">
                {link}
            </Text>
            <Button look="plain" label="Copy link" onPress={() => reportFailure(copy())} />
        </View>
    );
}

/** Stores sell only on phones. Once asked, this watches the account until the shop replaces it. */
export function BuyOnPhone({ label, products }: BuyOnPhoneProps) {
    const go = useGo();
    const { entitlements, reportFailure } = useServices();
    const email = useAppSelector((state) => selectSignedIn(state) && state.account.user!.email);
    const [step, setStep] = useState<'offered' | 'shown' | 'closed'>('offered');

    useEffect(() => {
        if (step === 'offered') return;
        const check = () => reportFailure(entitlements.refresh('unasked'));
        const timer = setInterval(check, CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [step, entitlements, reportFailure]);

    const begin = () => (email ? setStep('shown') : go.page('SignIn', { reason: SIGN_IN_REASON }));
    return (
        <>
            <Button icon="qrcode" label={label} onPress={begin} />
            {step === 'shown' && (
                <Dialog title="Buy on your phone" onClose={() => setStep('closed')}>
                    <Text tone="muted">
                        Point your phone’s camera at the code, and buy in Hachure as {email}.
                    </Text>
                    {products.map(({ id, name }) => (
                        <ProductCode key={id} id={id} name={name} />
                    ))}
                    <Status icon="clock-outline" text="This page will notice when it is yours." />
                    <Button look="quiet" label="Close" onPress={() => setStep('closed')} />
                </Dialog>
            )}
        </>
    );
}
