import {Component, type ReactNode} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryProps {
    children: ReactNode;
    onGoHome: () => void;
}

/** Replaces a screen that failed to render with a way out. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
    override state = {hasError: false};

    static getDerivedStateFromError(): {hasError: boolean} {
        return {hasError: true};
    }

    override render(): ReactNode {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <EmptyState title="Something went wrong" message="Your saved dinners are safe.">
                <Button label="Try again" icon="refresh" onPress={() => this.setState({hasError: false})} />
                <Button label="Home" icon="home-outline" variant="muted" onPress={this.props.onGoHome} />
            </EmptyState>
        );
    }
}
