/** A fault in a diagram's text. The message says what to change. */
export class NotationError extends Error {
  override name = 'NotationError';
}

const NUMBER = /^(100(\.0+)?|\d{1,2}|\d{0,2}\.\d+)$/;

/** The words of one statement, read from left to right. Commas and brackets only aid the eye. */
export class Words {
  private readonly rest: string[];

  constructor(statement: string) {
    this.rest = statement.match(/"[^"]*"|[^\s,;()]+/g) ?? [];
  }

  get next(): string | undefined {
    return this.rest[0];
  }

  get isAtNumber(): boolean {
    return /^[-.\d]/.test(this.next ?? '');
  }

  fail(expected: string): never {
    throw new NotationError(
      `expected ${expected}, but ${this.next ? `found "${this.next}"` : 'the line ends'}`,
    );
  }

  take(expected: string): string {
    return this.rest.shift() ?? this.fail(expected);
  }

  /** Takes the next word only if it is one of these. */
  accept<Word extends string>(...choices: Word[]): Word | undefined {
    const word = choices.find((choice) => choice === this.next);
    if (word) this.rest.shift();
    return word;
  }

  expect<Word extends string>(...choices: Word[]): Word {
    return this.accept(...choices) ?? this.fail(choices.map((choice) => `"${choice}"`).join(' or '));
  }

  number(): number {
    return NUMBER.test(this.next ?? '') ? Number(this.rest.shift()) : this.fail('a number from 0 to 100');
  }

  quoted(): string | undefined {
    return /^".*"$/.test(this.next ?? '') ? this.take('a label').slice(1, -1) : undefined;
  }

  /** Reads one item or more, up to the end of the line or one of the given words. */
  listUntil<Item>(stops: readonly string[], read: () => Item): Item[] {
    const items = [read()];
    while (this.next && !stops.includes(this.next)) items.push(read());
    return items;
  }
}
