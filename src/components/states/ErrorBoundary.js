import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api, selectOnline } from '../../api/api';
import { createThemedStyles } from '../../styles/theme';
import { ScreenScroll } from '../layout/scrollViews';
import EmptyState from './EmptyState';

function Background({ children }) {
  return <View style={useStyles().background}>{children}</View>;
}

function RenderFailure({ onRetry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectOnline);

  // A persisted record that throws would throw again before it is refetched.
  // Offline, the cache is kept for the screens that still work.
  function retryRender() {
    if (isOnline) {
      dispatch(api.util.resetApiState());
    }
    onRetry();
  }

  return (
    <ScreenScroll>
      <EmptyState
        illustration="retry"
        title={t('states.failed')}
        hint={t('states.failedHint')}
        action={{
          kind: 'primary',
          icon: 'refresh',
          label: t('common.retry'),
          onPress: retryRender,
        }}
      />
    </ScreenScroll>
  );
}

/** Replaces `children` that throw with a retry prompt inside `Layout`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Layout = Background, children } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return (
      <Layout>
        <RenderFailure onRetry={() => this.setState({ hasError: false })} />
      </Layout>
    );
  }
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.bg },
  }),
);
