import { type ReactNode, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showNotice } from '@/hooks/notices';
import { exportSeason } from '@/hooks/season/export-season';
import { useReadTables } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { ImportScheduleSheet } from '@/screens/season/ImportScheduleSheet';
import { NewEventSheet } from '@/screens/season/NewEventSheet';
import type { SeasonViewProps } from '@/screens/season/season-view';
import { SeasonSheet } from '@/screens/season/SeasonSheet';
import { TeamLinkSheet } from '@/screens/share/TeamLinkSheet';
import { deleteRecord } from '@/utils/edits/changes';
import { nearestDayIn } from '@/utils/season/date-range';

export function SeasonMenu({ season, isOwner }: SeasonViewProps): ReactNode {
  const today = useToday();
  const save = useSave();
  const readTables = useReadTables();
  const [open, setOpen] = useState<'menu' | 'weekly' | 'import' | 'link' | 'edit' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  function deleteSeason(): void {
    close();
    if (save(deleteRecord('seasons', season.id))) showNotice('Season deleted');
  }

  return (
    <>
      <IconButton label="Season menu" icon="more-horizontal" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionSheet
          title={season.name}
          actions={[
            isOwner && { label: 'Add weekly practices', icon: 'repeat', onPress: () => setOpen('weekly') },
            isOwner && { label: 'Import schedule', icon: 'upload', onPress: () => setOpen('import') },
            {
              label: 'Export calendar (.ics)',
              icon: 'download',
              opensSystemDialog: true,
              onPress: () => void exportSeason(season, readTables()),
            },
            isOwner && {
              label: 'Team link',
              detail: 'The schedule, for families',
              icon: 'link',
              onPress: () => setOpen('link'),
            },
            isOwner && {
              label: 'Edit season',
              detail: 'Dates, roster groups and coach group',
              icon: 'edit-2',
              onPress: () => setOpen('edit'),
            },
            isOwner && {
              label: 'Delete season',
              icon: 'trash-2',
              danger: true,
              onPress: () => setOpen('delete'),
            },
          ]}
          onClose={close}
        />
      )}
      {open === 'weekly' && (
        <NewEventSheet weekly season={season} date={nearestDayIn(season, today)} onClose={close} />
      )}
      {open === 'import' && <ImportScheduleSheet season={season} onClose={close} />}
      {open === 'link' && <TeamLinkSheet seasonId={season.id} onClose={close} />}
      {open === 'edit' && <SeasonSheet season={season} onClose={close} />}
      {open === 'delete' && (
        <ConfirmDialog
          title="Delete this season?"
          message={`The events, phases, objectives and ratings of “${season.name}” are deleted for good, and its team link stops working. Its plans stay in Plans.`}
          confirmLabel="Delete"
          onConfirm={deleteSeason}
          onCancel={close}
        />
      )}
    </>
  );
}
