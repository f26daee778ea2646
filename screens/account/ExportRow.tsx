import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/List';
import { MESSAGES } from '@/constants/messages';
import { colors } from '@/constants/theme';
import { useExport } from '@/hooks/account/use-export';

export function ExportRow(): ReactNode {
  const { mutate: exportData, data: outcome, isPending, reset } = useExport();
  return (
    <>
      <ListRow
        icon="download"
        title="Export my data"
        subtitle="Everything you own, as one JSON file"
        trailing={isPending ? <ActivityIndicator aria-label="Exporting" color={colors.accent} /> : undefined}
        onPress={() => !isPending && exportData('everything')}
      />
      {outcome === 'recordsMissing' && (
        <ConfirmDialog
          safe
          title="Can't export yet"
          message="This device hasn't got all your records yet, so the file would have gaps. Stay connected while they download, then try again."
          confirmLabel="Try again"
          onConfirm={() => exportData('everything')}
          onCancel={reset}
        />
      )}
      {outcome === 'serverUnreachable' && (
        <ConfirmDialog
          safe
          title={MESSAGES.offline}
          message="You can export what's on this device, unsent edits included. The file won't have attendance, or anything changed elsewhere since you were last connected."
          confirmLabel="Export without them"
          onConfirm={() => exportData('thisDevice')}
          onCancel={reset}
        />
      )}
    </>
  );
}
