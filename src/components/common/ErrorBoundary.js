import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { Logo } from './Logo';
import { ErrorState } from './ScreenStates';
import { TopBar } from './TopBar';

/** Replaces `children` that throw while rendering with a way to mount them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.container}>
        <TopBar title="Corbel" leading={<Logo size={28} />} />
        <ErrorState
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
});
