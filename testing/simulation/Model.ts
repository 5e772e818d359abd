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

export const OPEN_SET_VALUE = 'open';

const isSetWrite = ({ key }: Write) => key.includes('/set/');
const isJournalWrite = ({ key }: Write) => key.startsWith('journal/');
const formatWrite = ({ key, value }: Write) => `${key} = ${value}`;

/** Every journal text survives, as a copy if need be. Elsewhere one value per key does. */
const getIdentity = (write: Write) => (isJournalWrite(write) ? write.value : write.key);

/** Decides what must survive from what the member did and saw. It does not read the queue. */
export class Model {
  private readonly writes: RecordedWrite[] = [];

  constructor(private readonly initialCells: Cell[]) {}

  recordWrite(write: RecordedWrite): void {
    this.writes.push(write);
  }

  /** Checks `cells`, the state after everything has synced. */
  listViolations(cells: Cell[]): string[] {
    const cellsByIdentity = new Map(cells.map((cell) => [getIdentity(cell), cell]));
    const isStoredOrSuperseded = (write: Write): boolean =>
      cellsByIdentity.has(getIdentity(write)) ||
      this.listDeletions(write).length > 0 ||
      this.listReplacements(write).some(isStoredOrSuperseded);
    const savedWrites = [...this.initialCells, ...this.writes.filter(({ isSaved }) => isSaved)];
    const initialValues = new Set(this.initialCells.map(formatWrite));

    return Object.entries({
      lost: savedWrites.filter((write) => !isStoredOrSuperseded(write)),
      duplicated: cells.filter((cell) => cellsByIdentity.get(getIdentity(cell)) !== cell),
      undeleted: cells.filter((cell) => this.isDeleted(cell)),
      outdated: cells.filter(
        (cell) =>
          !this.isCurrent(cell, initialValues.has(formatWrite(cell))) && !this.isConflictCopy(cell),
      ),
    }).flatMap(([kind, writes]) => writes.map((write) => `${kind}: ${formatWrite(write)}`));
  }

  private isCurrent(cell: Cell, isInitial: boolean): boolean {
    const isWritten = this.writes.some(
      ({ key, value }) => key === cell.key && value === cell.value,
    );
    return (isInitial || isWritten) && !this.listReplacements(cell).some(({ isSaved }) => isSaved);
  }

  /** A set may survive its removal with a result that the removing device had not seen. */
  private isDeleted(cell: Cell): boolean {
    return this.listDeletions(cell).some(
      (deletion) =>
        deletion.isSaved &&
        (!isSetWrite(deletion) || [OPEN_SET_VALUE, deletion.replacedValue].includes(cell.value)),
    );
  }

  private isConflictCopy(cell: Cell): boolean {
    const origin = this.writes.find(({ key, value }) => value === cell.value && key !== cell.key);
    return isJournalWrite(cell) && this.hasConflict(origin);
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

  /** Removing an open set, as finishing does, never deletes a result that another device logged. */
  private listDeletions({ key, value }: Write): RecordedWrite[] {
    const isLogged = value !== null && value !== OPEN_SET_VALUE;
    return this.writes.filter(
      (write) =>
        write.value === null &&
        key.startsWith(write.key) &&
        !(isLogged && write.replacedValue === OPEN_SET_VALUE),
    );
  }

  private listReplacements(replaced: Write): RecordedWrite[] {
    return this.writes.filter(
      ({ key, replacedValue }) =>
        replacedValue === replaced.value && (key === replaced.key || isJournalWrite(replaced)),
    );
  }
}
