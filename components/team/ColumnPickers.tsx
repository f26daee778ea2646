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

const SUMMARY: Record<string, RosterField[]> = {
  Name: ['name', 'firstName', 'lastName'],
  Jersey: ['jersey'],
  Position: ['position'],
};

/** A line for each thing that has a column: Name from “First” and “Last”. */
function describeColumns({ columns, mapping }: Pick<RosterPreview, 'columns' | 'mapping'>): string {
  const lines = Object.entries(SUMMARY).flatMap(([label, fields]) => {
    const used = fields.flatMap((field) => columns.filter(({ index }) => index === mapping[field]));
    return used.length > 0 ? `${label} from ${used.map(({ header }) => `“${header}”`).join(' and ')}` : [];
  });
  return lines.join('\n');
}

interface Props {
  preview: RosterPreview;
  onChange: (mapping: RosterMapping) => void;
}

/** Says which columns were read, and opens into pickers. It starts open when the coach has to choose. */
export function ColumnPickers({ preview: { columns, mapping, problem }, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(problem !== null);
  if (!isOpen) {
    return (
      <ListRow
        standalone
        title="Columns"
        subtitle={describeColumns({ columns, mapping })}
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
