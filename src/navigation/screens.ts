// Everything but the first screen: one chunk on the web, fetched as soon as that screen shows.
export { CharacterEntryScreen } from '../screens/CharacterEntryScreen';
export { ExtractingScreen } from '../screens/ExtractingScreen';
export { ImportScreen } from '../screens/ImportScreen';
export { OverviewScreen } from '../screens/OverviewScreen';
export { ExportScreen } from '../screens/ExportScreen';
export { RecordScreen } from '../screens/RecordScreen';
export { RehearsalScreen } from '../screens/RehearsalScreen';
export { VoicesScreen } from '../screens/VoicesScreen';
