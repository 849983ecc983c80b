import { parse } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { z } from 'zod';

/** Express's query parser. Unlike the default, it has no limit past which it drops parameters. */
export const parseQueryString = text => new URLSearchParams(text ?? '');

/** Returns a function that gives a request's parameters, parsed by the route's `query`. */
export const createQueryReader = ({ query: fields = {}, allowsEmpty = [] }) => {
  const schema = z.object(fields);

  const findProblem = (parameters, name) => {
    if (!Object.hasOwn(fields, name)) return 'unknown_field';
    const values = parameters.getAll(name);
    if (values.length > 1) return 'repeated';
    return values[0] === '' && !allowsEmpty.includes(name) && 'required';
  };

  return ({ query: parameters }) => {
    const entries = [...parameters];
    refuseFields(
      Object.fromEntries(
        entries.map(([name]) => [name, findProblem(parameters, name)]),
      ),
    );
    const givenEntries = entries.filter(([, value]) => value !== '');
    return parse(schema, Object.fromEntries(givenEntries));
  };
};
