"""A certificate chain with the structure and marker extensions of the App Store's."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dayleaf.timestamps import get_current_time

LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
DER_NULL = b"\x05\x00"


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def build_key_usage(*, is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


class Certificate:
    def __init__(self, common_name, *, is_authority, issuer=None, marker_oid=None):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(get_current_time() - timedelta(days=1))
            .not_valid_after(get_current_time() + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(build_key_usage(is_authority=is_authority), critical=True)
        )
        extensions = [
            x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()),
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()),
        ]
        if marker_oid:
            extensions.append(x509.UnrecognizedExtension(marker_oid, DER_NULL))
        for extension in extensions:
            builder = builder.add_extension(extension, critical=False)
        self.der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        self.root = Certificate("Root", is_authority=True)
        self.intermediate = Certificate(
            "Intermediate", is_authority=True, issuer=self.root, marker_oid=INTERMEDIATE_MARKER_OID
        )
        self.leaf = Certificate(
            "Leaf", is_authority=False, issuer=self.intermediate, marker_oid=LEAF_MARKER_OID
        )

    def sign_payload(self, payload):
        certificates = (self.leaf, self.intermediate, self.root)
        x5c = [b64encode(certificate.der).decode() for certificate in certificates]
        signing_key = jwt.Key.load(encode_private_key(self.leaf.key), "ES256")
        return jwt.encode(payload, signing_key, "ES256", headers={"x5c": x5c})
