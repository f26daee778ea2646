import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/List';
import { Select } from '@/components/ui/Select';
import { Pair } from '@/components/ui/Stack';
import { joinFacts } from '@/utils/format';
import type { RosterField, RosterMapping, RosterPreview } from '@/utils/import/types';

const LABELS: Record<RosterField, string> = {
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  jersey: 'Jersey',
  position: 'Position',
};

/** A name comes whole or in two halves, so choosing one way clears the other. */
const REPLACES: Partial<Record<RosterField, Partial<RosterMapping>>> = {
  name: { firstName: null, lastName: null },
  firstName: { name: null },
  lastName: { name: null },
};

interface Props {
  preview: RosterPreview;
  onChange: (mapping: RosterMapping) => void;
}

/** Says which columns were read, and opens into pickers. It starts open when the coach has to choose. */
export function ColumnPickers({ preview: { columns, mapping, problem }, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(problem !== null);
  if (!isOpen) {
    const chosen = (Object.keys(LABELS) as RosterField[]).map((field) => {
      const column = columns.find(({ index }) => index === mapping[field]);
      return column && `${LABELS[field]} from “${column.header}”`;
    });
    return (
      <ListRow
        standalone
        title="Columns"
        subtitle={joinFacts(...chosen)}
        trailing={<Button label="Change" variant="quiet" onPress={() => setIsOpen(true)} />}
      />
    );
  }

  const options = [
    { value: null, label: 'Not used' },
    ...columns.map(({ index, header, sample }) => ({ value: index, label: joinFacts(header, sample) })),
  ];
  const picker = (field: RosterField): ReactNode => (
    <Select
      label={LABELS[field]}
      options={options}
      value={mapping[field]}
      onChange={(index) => onChange({ ...mapping, ...REPLACES[field], [field]: index })}
    />
  );
  return (
    <>
      {picker('name')}
      <Pair>
        {picker('firstName')}
        {picker('lastName')}
      </Pair>
      <Pair>
        {picker('jersey')}
        {picker('position')}
      </Pair>
    </>
  );
}
