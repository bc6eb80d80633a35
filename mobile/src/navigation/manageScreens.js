import { CampaignList } from "../screens/campaigns/CampaignList";
import { ManageScreen } from "../screens/manage/ManageScreen";
import { Report } from "../screens/reports/Report";
import { TemplateList } from "../screens/templates/TemplateList";

export { CampaignComposerScreen } from "../screens/campaigns/CampaignComposerScreen";
export { TemplateEditorScreen } from "../screens/templates/TemplateEditorScreen";

const SECTIONS = { campaigns: CampaignList, templates: TemplateList, reports: Report };

export const ManageHome = (props) => <ManageScreen sections={SECTIONS} {...props} />;
