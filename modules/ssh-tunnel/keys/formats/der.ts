import {
  type AsnType,
  BitString,
  Constructed,
  fromBER,
  Integer,
  ObjectIdentifier,
  OctetString,
  Sequence,
} from 'asn1js';
import { withoutLeadingZeros } from '../../wire/magnitude';
import { damaged } from '../errors';

const CONTEXT_SPECIFIC = 3;

/** An ASN.1 value. Asking it for a type that it does not have means that the file is damaged. */
export class Der {
  private constructor(private readonly node: AsnType) {}

  static parse(bytes: Uint8Array): Der {
    const { offset, result } = fromBER(bytes);
    if (offset !== bytes.length) throw damaged();
    return new Der(result);
  }

  get isSequence(): boolean {
    return this.node instanceof Sequence;
  }

  items(): Der[] {
    return this.expect(Constructed).valueBlock.value.map((node) => new Der(node));
  }

  /** The value of a sequence's optional field `[number]`. */
  tagged(number: number): Der | undefined {
    return this.items()
      .find(({ node }) => node.idBlock.tagClass === CONTEXT_SPECIFIC && node.idBlock.tagNumber === number)
      ?.items()[0];
  }

  /** An integer as big-endian bytes. */
  magnitude(): Uint8Array {
    return withoutLeadingZeros(this.expect(Integer).valueBlock.valueHexView);
  }

  count(): number {
    return this.magnitude().reduce((count, byte) => count * 256 + byte, 0);
  }

  octets(): Uint8Array {
    return this.expect(OctetString).valueBlock.valueHexView;
  }

  bits(): Uint8Array {
    return this.expect(BitString).valueBlock.valueHexView;
  }

  oid(): string {
    return this.expect(ObjectIdentifier).getValue();
  }

  private expect<Node>(type: new () => Node): Node {
    if (!(this.node instanceof type)) throw damaged();
    return this.node;
  }
}
