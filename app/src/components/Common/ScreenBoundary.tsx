import { Component, type ContextType, type PropsWithChildren } from 'react';
import { ServicesContext } from '../../providers/services';
import { ShareDiagnostics } from '../Settings/ShareDiagnostics';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column, Page } from './Page';

/** Keeps one screen's crash from taking the others with it. React allows this only in a class. */
export class ScreenBoundary extends Component<PropsWithChildren<{ isTab?: boolean }>> {
    static override contextType = ServicesContext;
    override state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    override componentDidCatch(error: unknown) {
        (this.context as ContextType<typeof ServicesContext>)!.log.error('Drawing a screen', error);
    }

    override render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Page title="Sorry" isTab={this.props.isTab}>
                <Column>
                    <EmptyState
                        icon="alert-circle-outline"
                        title="This screen stopped working"
                        message="Your maps and walks are safe, and any recording carries on."
                    >
                        <Button
                            label="Try again"
                            onPress={() => this.setState({ crashed: false })}
                        />
                        <ShareDiagnostics look="plain" />
                    </EmptyState>
                </Column>
            </Page>
        );
    }
}
