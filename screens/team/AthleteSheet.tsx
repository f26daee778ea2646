import { type ReactNode, useState } from 'react';
import { AthleteFields } from '@/components/team/AthleteFields';
import { AthleteHistory } from '@/components/team/AthleteHistory';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormSheet } from '@/components/ui/FormSheet';
import { useFieldsForm } from '@/components/ui/use-fields-form';
import { showNotice } from '@/hooks/notices';
import type { SeasonAttendance } from '@/hooks/team/use-season-attendance';
import { useRecordForm } from '@/hooks/use-record-form';
import { useOwnRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import type { Athlete } from '@/types/records';
import { deleteRecord } from '@/utils/edits/changes';
import { type AthleteForm, athleteFormSchema } from '@/utils/team/athlete-form';
import { groupIdsOf, regroupAthlete } from '@/utils/team/roster';
import { historyOf } from '@/utils/team/season-attendance';

interface Props {
  athlete: Athlete;
  attendance: SeasonAttendance;
  onClose: () => void;
}

export function AthleteSheet({ athlete, attendance, onClose }: Props): ReactNode {
  const save = useSave();
  const groups = useOwnRecords('rosterGroups');
  const [groupsAtStart] = useState(() => groupIdsOf(athlete.id, groups));
  const record = useRecordForm('athletes', athlete, athlete);
  const form = useFieldsForm(athleteFormSchema, { ...record.initial, groupIds: groupsAtStart });
  const [isDeleting, setIsDeleting] = useState(false);

  const saveAthlete = ({ groupIds, ...fields }: AthleteForm): boolean =>
    record.save(fields, regroupAthlete(athlete.id, groupsAtStart, groupIds));

  function askToDelete(): boolean {
    setIsDeleting(true);
    return false;
  }

  function remove(): void {
    if (!save(deleteRecord('athletes', athlete.id))) return;
    onClose();
    showNotice('Athlete deleted');
  }

  return (
    <FormSheet title={athlete.name} form={form} onSave={saveAthlete} onDelete={askToDelete} onClose={onClose}>
      <AthleteFields
        form={form}
        groups={groups}
        onSubmit={form.submit((values) => saveAthlete(values) && onClose())}
      />
      <AthleteHistory
        seasonName={attendance.season?.name}
        history={historyOf(athlete.id, groupsAtStart, attendance.held)}
      />
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${athlete.name}?`}
          message="They leave every group, and their attendance is erased. This can't be undone."
          confirmLabel="Delete athlete"
          onConfirm={remove}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
