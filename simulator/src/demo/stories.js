// Each step is [minutes ago, who, what]. A customer's `what` is their text. A teammate's is their
// reply, or [action, input]. The phone numbers are from the range that Ofcom keeps for fiction.
const DAY = 24 * 60;

// prettier-ignore
export const STORIES = {
  harbor: [
    { name: "Lena Fischer", phone: "+447700900101", tags: ["vip"], steps: [
      [2 * DAY, "customer", "Hello, do you have the Tern frame in size M?"],
      [2 * DAY - 6, "ana", "We do in green. Blue is due later this week."],
      [12, "customer", "Hi again!"],
      [11, "customer", "Is the blue frame back in stock?"],
    ] },
    { name: "Visitor 4821", page: { path: "/shipping", title: "Shipping and returns" }, steps: [
      [24, "customer", "Hi! Do you ship to Ireland?"],
      [22, "ana", "We do, in three to five days."],
      [20, "ana", ["handOver", { to: "ben", note: "Wants two bikes, check the bulk rate." }]],
      [3, "customer", "And when are you open?"],
    ] },
    { name: "Tomás Rivera", phone: "+447700900102", tags: ["vip", "refund"], ticket: "Refund for a returned helmet", steps: [
      [DAY - 42, "customer", "I returned the helmet last week. Any news on the refund?"],
      [DAY - 50, "ana", "Let me check with the warehouse."],
    ] },
    { name: "Priya Nair", email: "priya@example.com", subject: "Invoice 2291", tags: ["trade"], steps: [
      [47, "customer", "Invoice 2291 shows the wrong address. Could you send a new one?"],
      [45, "ana", ["takeOver"]],
    ] },
    { name: "Yuki Mori", phone: "+447700900103", steps: [
      [DAY + 60, "customer", "Could you send the size chart?"],
      [DAY + 55, "ana", ["takeOver"]],
      [DAY + 55, "ana", ["read"]],
    ] },
    { name: "Omar Haddad", phone: "+447700900104", tags: ["workshop"], steps: [
      [18 * 60, "customer", "Can I bring my bike in for a service this weekend?"],
      [18 * 60 - 4, "ana", "Of course. See you on Saturday"],
    ] },
    { name: "Sara Costa", phone: "+447700900105", tags: ["workshop"], steps: [
      [19, "customer", "My rear brake squeaks since the service. Is that normal?"],
      [17, "ben", ["takeOver"]],
    ] },
    { name: "Noah Green", phone: "+447700900106", steps: [[7, "customer", "Do you rent cargo bikes by the day?"]] },
    { name: "Mei Lin", email: "mei@example.com", subject: "Gift cards", steps: [
      [26, "customer", "Do you sell gift cards? I would like one for my brother's birthday."],
    ] },
    { name: "Jonas Berg", phone: "+447700900107", tags: ["vip"], steps: [
      [200, "customer", "Please tell me when the new panniers arrive."],
      [196, "ana", "They are due tomorrow. I will write as soon as they are in."],
      [195, "ana", ["snooze", { minutes: 20 * 60 }]],
    ] },
    { name: "Aisha Bello", phone: "+447700900108", tags: ["workshop"], steps: [
      [3 * DAY, "customer", "The chain keeps slipping in top gear."],
      [3 * DAY - 5, "ben", "Turn the barrel adjuster half a turn to the left."],
      [3 * DAY - 30, "customer", "Thanks, that fixed it!"],
      [3 * DAY - 32, "ben", "Glad to hear it."],
      [3 * DAY - 33, "ben", ["close"]],
    ] },
    { name: "Carlos Mendes", phone: "+447700900109", steps: [
      [5 * DAY, "customer", "Is there parking near the shop?"],
      [5 * DAY - 3, "ana", "Yes, two hours free on Quay Street."],
      [5 * DAY - 4, "ana", ["close"]],
    ] },
  ],
  luna: [
    { name: "Inês Carvalho", phone: "+447700900201", tags: ["patient"], steps: [
      [9, "customer", "Can I move Thursday's cleaning to the afternoon?"],
    ] },
    { name: "Visitor 1377", page: { path: "/", title: "Luna Dental" }, steps: [
      [4, "customer", "Do you take new patients?"],
    ] },
    { name: "Rui Almeida", email: "rui@example.com", subject: "Receipt for my insurer", steps: [
      [90, "customer", "Could you send a receipt for my last visit?"],
      [80, "ana", "Certainly. You will have it this afternoon."],
    ] },
    { name: "Marta Lopes", phone: "+447700900202", tags: ["patient"], steps: [
      [300, "customer", "The filling still feels a little high."],
      [290, "lia", "Give it a day. I will check on you tomorrow."],
      [289, "lia", ["snooze", { minutes: DAY }]],
    ] },
    { name: "Hugo Pinto", phone: "+447700900203", tags: ["patient"], steps: [
      [2 * DAY, "customer", "Confirming Monday at 10."],
      [2 * DAY - 2, "ana", "Confirmed, see you then."],
      [2 * DAY - 3, "ana", ["close"]],
    ] },
  ],
  oak: [
    { name: "Clara Weiss", phone: "+447700900301", tags: ["regular"], steps: [
      [6 * DAY, "customer", "Is the terrace open in winter?"],
      [6 * DAY - 4, "ana", "It is, with heaters and blankets."],
      [2, "customer", "A table for four on Friday at eight, please?"],
    ] },
    { name: "Dev Patel", phone: "+447700900302", tags: ["regular"], steps: [
      [4 * DAY, "customer", "I think I left a grey scarf last night."],
      [4 * DAY - 9, "lia", "We have it at the bar."],
      [4 * DAY - 10, "lia", ["close"]],
    ] },
  ],
};
