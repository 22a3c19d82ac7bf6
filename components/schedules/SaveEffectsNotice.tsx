import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';

interface SaveEffectsNoticeProps {
  profileName: string;
  /** False while nothing is chosen under "Applies to". */
  isUsed: boolean;
  descriptions: string[];
}

export function SaveEffectsNotice({
  profileName,
  isUsed,
  descriptions,
}: SaveEffectsNoticeProps): ReactElement {
  return (
    <>
      {!isUsed && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`Not used by ${profileName}`}
          message="Choose what it applies to, or it won't run under this profile."
        />
      )}
      {descriptions.length > 0 && <Banner title="When you save" message={descriptions.join(' ')} />}
    </>
  );
}
