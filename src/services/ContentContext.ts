import type {ContentRepository, SharedContent} from './contentRepository';
import {createRequiredContext} from './createRequiredContext';

interface Content extends SharedContent {
  repository: ContentRepository;
}

export const [ContentContext, useContent] =
  createRequiredContext<Content>('ContentContext');
