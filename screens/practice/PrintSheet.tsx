import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { optionsOf } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { CAN_SAVE_PDF, localPaper, printPage, savePdf } from '@/hooks/practice/print';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useReadTables, useRecord } from '@/hooks/use-records';
import { countOf } from '@/utils/format';
import { PAPERS } from '@/utils/print/paper';
import { planPrintout } from '@/utils/print/plan-printout';

const paperSchema = z.enum(PAPERS);
const OUTPUTS = { print: printPage, pdf: savePdf };
type Output = keyof typeof OUTPUTS;

export function PrintSheet({ planId, onClose }: { planId: string; onClose: () => void }): ReactNode {
  const plan = useRecord('plans', planId);
  const location = useRecord('locations', plan?.locationId);
  const readTables = useReadTables();
  const { athletes } = useAttendance(planId);
  const [paper = localPaper(), setPaper] = useDeviceValue('paper', paperSchema);
  const [hasRollCall, setHasRollCall] = useState(false);
  const [busy, setBusy] = useState<Output | null>(null);
  if (!plan) return null;

  const send = async (output: Output): Promise<void> => {
    const sources = { drills: readTables().drills, location, athletes: hasRollCall ? athletes : [] };
    setBusy(output);
    await OUTPUTS[output](planPrintout(plan, sources, paper));
    setBusy(null);
  };

  const hasStations = Object.values(plan.blocks).some(({ stations }) => stations);
  const footer = (
    <Row gap="snug">
      {CAN_SAVE_PDF && (
        <Button
          fill
          label="Save as PDF"
          icon="share"
          busy={busy === 'pdf'}
          onPress={() => void send('pdf')}
        />
      )}
      <Button
        fill
        label="Print"
        icon="printer"
        variant="primary"
        busy={busy === 'print'}
        onPress={() => void send('print')}
      />
    </Row>
  );
  return (
    <Sheet title="Print or PDF" onClose={onClose} footer={footer}>
      <Text color="textSoft">
        Clock times, diagrams, coaching points and what to bring, in black and white. Your private notes stay
        off the page.
      </Text>
      <Segmented
        label="Paper"
        options={optionsOf(PAPERS)}
        value={paper}
        onChange={setPaper}
        hint={CAN_SAVE_PDF ? undefined : 'For a file, choose “Save as PDF” in the print dialog.'}
      />
      {athletes.length > 0 ? (
        <Toggle
          label="Roll call"
          hint={`Lists ${countOf(athletes.length, 'athlete')} to check off${hasStations ? ', and who is in each station group' : ''}.`}
          value={hasRollCall}
          onChange={setHasRollCall}
        />
      ) : (
        <Text variant="small">Link a roster group to this plan to add a roll call.</Text>
      )}
    </Sheet>
  );
}
