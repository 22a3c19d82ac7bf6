import type { ReactElement } from 'react';

import { ErrorState, LoadingState } from '@/components/ui';
import type { Privilege } from '@/hooks/usePrivilegeStatus';

import { summarizePrivilege } from './privilegeSummary';
import { RootSection } from './RootSection';
import { ShizukuSection } from './ShizukuSection';
import { CapabilitySection, FallbackSection } from './SwitchingOutcomes';
import { WifiPrivilegeBanner } from './WifiPrivilegeBanner';

export function SwitchingGuide({ privilege }: { privilege: Privilege }): ReactElement {
  const { status, isError, refetch } = privilege;
  if (isError) {
    return (
      <ErrorState
        title="Couldn't check the set-up"
        message="Android didn't answer. Nothing has changed."
        onRetry={refetch}
      />
    );
  }
  if (!status) return <LoadingState label="Checking the set-up" />;

  const { isReady } = summarizePrivilege(status);
  return (
    <>
      <WifiPrivilegeBanner />
      {isReady && <CapabilitySection />}
      {status.root !== 'granted' && (
        <>
          <ShizukuSection status={status} />
          <RootSection root={status.root} />
        </>
      )}
      {!isReady && <FallbackSection />}
    </>
  );
}
