import { Component } from 'react';
import { reportCrash } from '../services/crashReports';
import { Screen } from './kit';

/** The queue lives outside React, so a screen that fails takes no unsent work with it. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const empty = {
      icon: 'warning-outline',
      tone: 'red',
      title: 'Something went wrong here',
      message: 'Your saved work is safe, and anything not sent yet is still waiting on this device.',
      action: { label: 'Try again', icon: 'refresh', onPress: () => this.setState({ failed: false }) },
    };
    return <Screen empty={empty} />;
  }
}
