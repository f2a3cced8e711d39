import { useSheet } from '../../components/useSheet';
import { useGroupCommand } from './useGroupCommand';
import { useUnitSelection } from './useUnitSelection';

/** The state behind `SiteControlFooter`. A group's progress outlives the selection that it was sent to. */
export function useSiteControl(siteId, units) {
    const selection = useUnitSelection(units);
    const actionSheet = useSheet();
    const progressSheet = useSheet();
    const groupCommand = useGroupCommand(siteId, {
        isSheetVisible: actionSheet.props.visible || progressSheet.props.visible,
        onSent: () => actionSheet.props.visible && actionSheet.closeThen(progressSheet.open),
    });
    const hasFooter = selection.isActive || groupCommand.group !== null;
    return { selection, groupCommand, actionSheet, progressSheet, hasFooter };
}
