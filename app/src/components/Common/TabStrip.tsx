import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { View } from 'react-native';
import { useStyles } from './style';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs, as a top-tab navigator's bar. */
export function TabStrip({ state, navigation }: MaterialTopTabBarProps) {
    const styles = useStyles();
    return (
        <View role="tablist" style={styles.tabs}>
            {state.routes.map(({ key, name }, index) => (
                <Touchable
                    key={key}
                    role="tab"
                    aria-selected={index === state.index}
                    onPress={() => navigation.navigate(name)}
                    style={styles.tab}
                >
                    <Text
                        type="strong"
                        tone={index === state.index ? 'link' : 'muted'}
                        style={styles.tabLabel}
                    >
                        {name}
                    </Text>
                    <View style={[styles.underline, index === state.index && styles.underlineOn]} />
                </Touchable>
            ))}
        </View>
    );
}
