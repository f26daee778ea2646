import { defineLayoutTests } from '@/test/e2e/support/layout-tests';
import { test } from '@/test/e2e/support/route-fixtures';
import { SHEETS } from '@/test/e2e/support/sheets';

test.describe.configure({ mode: 'parallel' });

for (const { name } of SHEETS) {
  test.describe(name, () => defineLayoutTests(name));
}
