// The small build has the same interface as the whole package, and no types of its own.
declare module 'xlsx/dist/xlsx.mini.min' {
  import type * as Whole from 'xlsx';

  /** Only for writing: this version's readers have unfixed flaws. */
  const XLSX: Pick<typeof Whole, 'utils' | 'write'>;
  export default XLSX;
}
