import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Component } from 'react';

import { ServicesContext } from '../hooks/useServices';
import { FadeMotif } from './FadeMotif';
import { Screen } from './Screen';
import { StateMessage } from './StateMessage';

/** Reports a rendering error, and offers to mount its children again from their initial state. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.adapters.crashReports.captureError(error);
  }

  clearError = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateMessage
          illustration={<FadeMotif width={220} />}
          title="Something went wrong"
          message="Fadeline ran into a problem showing that screen. Everything you saved is safe."
          action={{ label: 'Back to the start', icon: RotateCcw, onPress: this.clearError }}
        />
      </Screen>
    );
  }
}
