export const exporting = {
  title: 'Export',
  format: 'Format',
  docx: 'Word (.docx)',
  txt: 'Text (.txt)',
  content: 'What to export',
  fullScript: 'Full script',
  selection: 'Selected characters',
  selectionHint: 'Tick at least one. Each of their lines comes with the cue before it.',
  exportFile: 'Export file',
  unassigned: 'Unassigned',
  empty: 'Nothing to export yet',
  emptyHint: 'This script has no lines.',
};
