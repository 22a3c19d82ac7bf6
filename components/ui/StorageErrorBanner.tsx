import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';

import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import type { StorageError } from '@/lib/store/appState';

import { Banner } from './Banner';

const ERROR_TEXTS: Record<StorageError, { title: string; message: string; actionLabel: string }> = {
  read: {
    title: "Couldn't load your saved data",
    message: 'Voltnap keeps running, and has not overwritten anything.',
    actionLabel: 'Try again',
  },
  write: {
    title: "Couldn't save your changes",
    message: 'They work for now, but are lost if Voltnap closes. Check your free storage.',
    actionLabel: 'Try again',
  },
  corrupt: {
    title: 'Some saved data was damaged',
    message: 'Voltnap kept a copy and reset that part. Check your rules and schedules.',
    actionLabel: 'Dismiss',
  },
};

/** Renders nothing while storage works. Screen includes one. */
export function StorageErrorBanner(): ReactElement | null {
  const storageError = useAppState((state) => state.storageError);
  const actions = useActions();
  if (!storageError) return null;

  const { title, message, actionLabel } = ERROR_TEXTS[storageError];
  return (
    <Banner
      tone="danger"
      icon={Database}
      title={title}
      message={message}
      action={{ label: actionLabel, onPress: () => actions.retryStorage() }}
    />
  );
}
