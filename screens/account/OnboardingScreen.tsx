import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { AgeGroupField, SportField } from '@/components/ui/SportFields';
import type { AgeGroup } from '@/constants/sports';
import { useAccount } from '@/hooks/use-account';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { createRecord } from '@/utils/edits/changes';

export function OnboardingScreen(): ReactNode {
  const account = useAccount();
  const { uid } = useWorkspace();
  const save = useSave();
  const [sport, setSport] = useState('Basketball');
  const [defaultAgeGroup, setAgeGroup] = useState<AgeGroup>('U12');
  const email = account.status === 'signedIn' ? account.email : '';
  const finish = (): boolean =>
    save(
      createRecord('coaches', uid, { email, displayName: '', sport, defaultAgeGroup, createdAt: Date.now() }),
    );
  return (
    <TabScreen title="Your team">
      <SportField value={sport} onChange={setSport} />
      <AgeGroupField value={defaultAgeGroup} onChange={setAgeGroup} />
      <Button label="Start coaching" variant="primary" onPress={finish} />
    </TabScreen>
  );
}
