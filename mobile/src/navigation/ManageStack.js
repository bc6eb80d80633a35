import { useBusiness } from "../hooks/useBusiness";
import { AdminsOnlyScreen } from "../screens/manage/AdminsOnlyScreen";
import { lazyScreen } from "./lazyScreen";
import { stackOf } from "./stacks";

const AdminStack = stackOf({
  ManageHome: lazyScreen("manage", "ManageHome"),
  CampaignComposer: lazyScreen("manage", "CampaignComposerScreen"),
  TemplateEditor: lazyScreen("manage", "TemplateEditorScreen"),
});

/** An agent has no such tab, but may follow a link here, or lose the admin role while here. */
export const ManageStack = (props) =>
  useBusiness().role === "admin" ? <AdminStack /> : <AdminsOnlyScreen {...props} />;

export const manageLinks = {
  path: "manage",
  initialRouteName: "ManageHome",
  screens: {
    ManageHome: ":section?",
    CampaignComposer: "campaigns/new",
    TemplateEditor: "templates/edit/:templateId?",
  },
};
