export { deleteSession, endSession } from './slices/feed';
export { clearHistory, deleteHistoryEntry } from './slices/history';
export { reorderUnits, resetPrimeKeys, setPrimeKey } from './slices/preferences';
export { dismissMessages, plotOpened } from './slices/status';
export { dismissDamage } from './slices/storage';
export { changePlot, changeSettings } from './thunks/settings';
export { retrySave } from './thunks/storage';
export { cancelRun, submit } from './thunks/submit';
export { redo, undo } from './thunks/undo';
