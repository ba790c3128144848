import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { reportError } from '../utils/reportError';
import { PlainPage } from './PlainPage';
import { ErrorState } from './States';

/** Catches a failure in drawing a screen. The store lives outside it, so no work is lost. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <PlainPage>
        <Translation>
          {t => (
            <ErrorState
              message={t('common.screenCrashed')}
              onRetry={() => this.setState({ hasCrashed: false })}
            />
          )}
        </Translation>
      </PlainPage>
    );
  }
}
