import {AccessibilityInfo} from 'react-native';
import {ObservableValue} from '../Observable';

const NOTICE_DURATION_MS = 5000;

export interface Notice {
    message: string;
    action?: {label: string; onPress: () => void};
}

/** The one short message that shows above whichever screen is visible. */
export class NoticeStore extends ObservableValue<Notice | null> {
    private timer: ReturnType<typeof setTimeout> | undefined;

    constructor() {
        super(null);
    }

    /** A notice with an action stays until the user answers it. */
    show(notice: Notice): void {
        clearTimeout(this.timer);
        if (!notice.action) {
            this.timer = setTimeout(this.dismiss, NOTICE_DURATION_MS);
        }
        this.setValue(notice);
        AccessibilityInfo.announceForAccessibility(notice.message);
    }

    readonly dismiss = (): void => {
        clearTimeout(this.timer);
        this.setValue(null);
    };
}
