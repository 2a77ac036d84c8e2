/** Stands in for a dialog of the phone's system. Resolves to the label of the chosen button. */
export function showSystemDialog({ title, lines, buttonLabels }) {
  const createElement = (tagName, properties) =>
    Object.assign(document.createElement(tagName), properties);
  const dialog = createElement('dialog', { className: 'system-dialog', ariaLabel: title });
  const form = createElement('form', { method: 'dialog' });
  form.append(
    ...buttonLabels.map((label) => createElement('button', { textContent: label, value: label })),
  );
  dialog.append(
    createElement('h2', { textContent: title }),
    ...lines.map((line) => createElement('p', { textContent: line })),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
