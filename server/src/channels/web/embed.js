/** The line that a business adds to its website. */
export const embedSnippet = (publicUrl, businessId) =>
  `<script async src="${publicUrl}/widget.js" data-business="${businessId}"></script>`;

/** Where a website's own HTML form posts an enquiry. */
export const enquiryAddress = (publicUrl, businessId) => `${publicUrl}/enquiries/${businessId}`;
