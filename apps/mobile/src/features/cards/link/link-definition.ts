import type { CardDefinition } from '../card-definition';
import { LinkEditor } from './link-editor';
import { splitUrl } from './link-url';
import { LinkView } from './link-view';

export const linkDefinition: CardDefinition<'link'> = {
  View: LinkView,
  Editor: LinkEditor,
  describePayload: ({ url, title }) => {
    const { host, path } = splitUrl(url);
    return title ? `${title}, ${host}` : host + path;
  },
};
