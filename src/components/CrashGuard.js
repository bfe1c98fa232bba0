import { Component } from 'react';
import { line } from '../locales';
import { LoadFailed } from './LoadFailed';
import { Screen } from './Screen';

/** Answers are saved as they are given, so starting the screens again loses nothing. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen testID="crashed">
        <LoadFailed text={line('say.crashed')} onRetry={() => this.setState({ crashed: false })} />
      </Screen>
    );
  }
}
