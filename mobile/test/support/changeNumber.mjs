export const changeNumber = (_, teams, businessId, customer, { phone }) =>
  teams.get(businessId).whatsapp.write(customer, {
    type: "system",
    system: { type: "user_changed_number", wa_id: phone.slice(1) },
  });
