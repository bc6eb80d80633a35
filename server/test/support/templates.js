let templateCount = 0;

/** Submits a template as the team's admin. By default its body has one variable. */
export const pendingTemplate = async ({ ana }, fields) => {
  const draft = await ana.api.post("/templates", {
    name: `offer_${++templateCount}`,
    category: "marketing",
    language: "en",
    body: "Hello {{1}}, our sale starts today.",
    ...fields,
  });
  return ana.api.post(`/templates/${draft.id}/submit`);
};

/** The same, approved through the simulator's webhook. */
export const approvedTemplate = async (team, fields) => {
  const { id, externalId } = await pendingTemplate(team, fields);
  await team.whatsapp.templates.review(externalId, "APPROVED");
  return team.ana.api.get(`/templates/${id}`);
};
