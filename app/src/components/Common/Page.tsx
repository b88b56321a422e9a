import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useTheme } from '../../theme/theme';
import { SquareButton } from './Button';
import { useStyles } from './style';
import { Text } from './Text';

interface PageProps extends PropsWithChildren {
    title: string;
    /** One of the tab bar's pages, which has no Back. */
    isTab?: boolean;
    /** Its content fills the window, and is no column of a readable width. */
    isWide?: boolean;
    action?: ReactNode;
}

/** A record's name can be long, and has a button on each side. */
function titleType(title: string, cramped: boolean, flanked: boolean) {
    if (flanked) return title.length > (cramped ? 10 : 14) ? 'subheading' : 'heading';
    return cramped ? 'heading' : 'title';
}

export function BackButton() {
    return <SquareButton label="Back" icon="chevron-left" onPress={useGo().back} />;
}

export function Page({ title, isTab, isWide, action, children }: PageProps) {
    const styles = useStyles();
    const { isNarrow, isShort, isTablet } = useFrame();
    const { top, left, right, bottom } = useSafeAreaInsets();
    const isDark = useTheme().name === 'dark';
    const clear = {
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: isTab && !isTablet ? 0 : bottom,
    };
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            {useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />}
            <View style={[styles.fill, clear]}>
                <View
                    style={[
                        styles.header,
                        isWide && styles.wideHeader,
                        (isShort || isNarrow) && styles.shortHeader,
                    ]}
                >
                    {!isTab && <BackButton />}
                    <View style={styles.titleBox}>
                        <Text
                            role="heading"
                            type={titleType(title, isNarrow || isShort, !isTab && !!action)}
                            numberOfLines={3}
                        >
                            {title}
                        </Text>
                    </View>
                    {action}
                </View>
                {children}
            </View>
        </KeyboardAvoidingView>
    );
}

/** A page's cards, scrolling, at a width that is comfortable to read. */
export function Column({ children }: PropsWithChildren) {
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={useStyles().column}
        >
            {children}
        </ScrollView>
    );
}
