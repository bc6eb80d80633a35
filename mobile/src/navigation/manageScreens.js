import { ManageScreen } from "../screens/manage/ManageScreen";
import { Report } from "../screens/reports/Report";
import { TemplateList } from "../screens/templates/TemplateList";

export { TemplateEditorScreen } from "../screens/templates/TemplateEditorScreen";

const SECTIONS = { templates: TemplateList, reports: Report };

export const ManageHome = (props) => <ManageScreen sections={SECTIONS} {...props} />;
