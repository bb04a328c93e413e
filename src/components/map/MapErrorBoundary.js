import { Component } from 'react';

/** Keeps an error in the map's renderer from unmounting the screen around it. */
class MapErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}

export default MapErrorBoundary;
