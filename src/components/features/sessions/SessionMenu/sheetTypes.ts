import type {SessionSummary} from '../../../../services/sessions/sessionSummary';

export type SheetName = 'rename' | 'copy' | 'delete';

export interface SessionSheetProps {
  session: SessionSummary;
  isVisible: boolean;
  onClose(): void;
}
