import { html } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import type { LibraryItem } from '../../library/library';
import type { PageState } from '../page-state';
import { act, formatTime, icon, notice, section, type View } from './pieces';

function item({ id, name, type, savedAt, problem }: LibraryItem): View {
  const path = `library/${encodeURIComponent(id)}`;
  const putOnScreen = (): unknown =>
    confirm(`Open “${name}”? It replaces the marks that are on the screen.`) &&
    act('POST', `${path}/open`, 'The project is on the screen.');
  const remove = (): unknown => confirm(`Delete “${name}”? This cannot be undone.`) && act('DELETE', path);
  const open =
    type === 'project'
      ? html`<button aria-label="Open ${name}" @click=${putOnScreen}>Open</button>`
      : html`<a class="button" aria-label="Open ${name}" href=${path} target="_blank">Open</a>`;
  const summary = `${type === 'project' ? 'Project' : 'Drawing'} · ${formatTime(savedAt)}`;
  return html`<div class="row saved">
    <span class="thumbnail"
      >${problem ? icon('warning') : html`<img src="${path}/thumbnail" alt="" loading="lazy" />`}</span
    >
    <div class="words">
      <bdi>${name}</bdi>
      <p class="detail ${problem ? 'problem' : ''}">${problem ?? summary}</p>
    </div>
    <div class="buttons">
      ${problem ? null : open}
      <a class="button round" aria-label="Download ${name}" title="Download" href=${path} download
        >${icon('download-outline')}</a
      >
      <button class="danger round" aria-label="Delete ${name}" title="Delete" @click=${remove}>
        ${icon('trash-outline')}
      </button>
    </div>
  </div>`;
}

export function libraryView({ items, problem }: PageState['library']): View {
  if (items.length > 0)
    return section(
      'Library',
      repeat(items, ({ id }) => id, item),
    );
  return section(
    'Library',
    problem
      ? notice('warning-outline', 'The library cannot be read', problem)
      : notice(
          'images-outline',
          'Nothing saved yet',
          'Tap Save on the phone to keep a drawing or a project here.',
        ),
  );
}
