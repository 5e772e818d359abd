/** One stored value, such as an entry's text or a set's weight. Every edit uses a new value. */
export interface Cell {
  key: string;
  value: string;
}

export interface Write {
  key: string;
  /** Null for a deletion, which also deletes the keys that start with `key`. */
  value: string | null;
  /** The value that the device showed, and that the member therefore chose to replace. */
  replacedValue?: string;
}

interface RecordedWrite extends Write {
  deviceIndex: number;
  /** False when the app was terminated before it reported the save, so either outcome is correct. */
  isSaved: boolean;
}

const isJournal = ({ key }: Write) => key.startsWith('journal/');
const formatWrite = ({ key, value }: Write) => `${key} = ${value}`;

/** Every journal text survives, as a copy if need be. Elsewhere one value per key does. */
const getIdentity = (write: Write) => (isJournal(write) ? write.value : write.key);

/** Decides what must survive from what the member did and saw. It knows nothing of the queue. */
export class Model {
  private readonly writes: RecordedWrite[] = [];

  constructor(private readonly initialCells: Cell[]) {}

  recordWrite(write: RecordedWrite): void {
    this.writes.push(write);
  }

  /** Checks `cells`, the state after everything has synced. */
  listViolations(cells: Cell[]): string[] {
    const cellsByIdentity = new Map(cells.map((cell) => [getIdentity(cell), cell]));
    const isAccountedFor = (write: Write): boolean =>
      cellsByIdentity.has(getIdentity(write)) ||
      this.listDeletions(write).length > 0 ||
      this.listReplacements(write).some(isAccountedFor);
    const savedWrites = [...this.initialCells, ...this.writes.filter(({ isSaved }) => isSaved)];
    const initialValues = new Set(this.initialCells.map(formatWrite));

    return Object.entries({
      lost: savedWrites.filter((write) => !isAccountedFor(write)),
      duplicated: cells.filter((cell) => cellsByIdentity.get(getIdentity(cell)) !== cell),
      undeleted: cells.filter((cell) => this.listDeletions(cell).some(({ isSaved }) => isSaved)),
      outdated: cells.filter(
        (cell) =>
          !this.isCurrent(cell, initialValues.has(formatWrite(cell))) && !this.isConflictCopy(cell),
      ),
    }).flatMap(([kind, writes]) => writes.map((write) => `${kind}: ${formatWrite(write)}`));
  }

  /** A replaced value can return only by a second write, which renumbering a set is. */
  private isCurrent(cell: Cell, isInitial: boolean): boolean {
    const writes = this.writes.filter(({ key, value }) => key === cell.key && value === cell.value);
    const writeCount = writes.length + Number(isInitial);
    return writeCount > Number(this.listReplacements(cell).some(({ isSaved }) => isSaved));
  }

  private isConflictCopy(cell: Cell): boolean {
    const origin = this.writes.find(({ key, value }) => value === cell.value && key !== cell.key);
    return isJournal(cell) && this.hasConflict(origin);
  }

  /** Reports whether both devices replaced the text that `write`, or an edit before it, started from. */
  private hasConflict(write: RecordedWrite | undefined): boolean {
    if (write?.replacedValue === undefined) {
      return false;
    }
    const entryWrites = this.writes.filter(({ key }) => key === write.key);
    return (
      entryWrites.some(
        ({ replacedValue, deviceIndex }) =>
          replacedValue === write.replacedValue && deviceIndex !== write.deviceIndex,
      ) || this.hasConflict(entryWrites.find(({ value }) => value === write.replacedValue))
    );
  }

  private listDeletions({ key }: Write): RecordedWrite[] {
    return this.writes.filter((write) => write.value === null && key.startsWith(write.key));
  }

  private listReplacements(replaced: Write): RecordedWrite[] {
    return this.writes.filter(
      ({ key, replacedValue }) =>
        replacedValue === replaced.value && (key === replaced.key || isJournal(replaced)),
    );
  }
}
