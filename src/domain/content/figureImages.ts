import {UNKNOWN_MARK, type Figure} from './figure';

function listReferencedImageIds(figure: Figure): string[] {
  switch (figure.kind) {
    case 'group':
    case 'equalGroups':
    case 'scaled':
      return [figure.image];
    case 'groups':
      return figure.groups.map(group => group.image);
    case 'row':
      return figure.images.filter(imageId => imageId !== UNKNOWN_MARK);
    case 'position':
      return [figure.image, figure.reference];
    default:
      return [];
  }
}

/** Returns the id of each picture that `figure` draws, without duplicates. */
export function listFigureImageIds(figure: Figure): string[] {
  return [...new Set(listReferencedImageIds(figure))];
}
