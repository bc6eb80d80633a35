/** The line that a business adds to its website. */
export const embedSnippet = (publicUrl, businessId) =>
  `<script async src="${publicUrl}/widget.js" data-business="${businessId}"></script>`;
