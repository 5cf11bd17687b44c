import {Component} from 'react';
import {CrashNotice} from '../shell/CrashNotice.jsx';

/** Shows a way back after a render error, until `resetKey` changes. React logs the error. */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidUpdate(previousProps, previousState) {
    if (previousState.hasFailed && previousProps.resetKey !== this.props.resetKey) {
      this.setState({hasFailed: false});
    }
  }

  render() {
    return this.state.hasFailed ? <CrashNotice /> : this.props.children;
  }
}
