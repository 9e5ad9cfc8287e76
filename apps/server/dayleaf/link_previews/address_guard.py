"""Keeps requests for user-supplied URLs away from private networks (SSRF)."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

import httpx

from dayleaf.link_previews.errors import LinkNotAllowedError

IpAddress = IPv4Address | IPv6Address
HostResolver = Callable[[str], Awaitable[list[IpAddress]]]

# Ranges that `is_global` accepts in some Python versions: IETF protocol assignments,
# 6to4, which embeds an arbitrary IPv4 address, and site-local addresses.
BLOCKED_NETWORKS = [ip_network("192.0.0.0/24"), ip_network("2002::/16"), ip_network("fec0::/10")]


async def resolve_host_with_dns(host: str) -> list[IpAddress]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_address(address: IpAddress) -> bool:
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        address = address.ipv4_mapped
    return (
        address.is_global
        and not address.is_multicast
        and not address.is_reserved
        and not any(address in network for network in BLOCKED_NETWORKS)
    )


async def resolve_public_addresses(url: httpx.URL, resolve_host: HostResolver) -> list[IpAddress]:
    """Return the addresses of the host of `url`, or raise unless all of them are public."""
    if url.scheme not in ("http", "https") or not url.raw_host:
        raise LinkNotAllowedError("url must use http or https and name a host")
    if url.port not in (None, 80, 443):
        raise LinkNotAllowedError(f"url must use port 80 or 443, not {url.port}")
    if url.userinfo:
        raise LinkNotAllowedError("url must not contain credentials")

    host = url.raw_host.decode("ascii")
    try:
        addresses = [ip_address(host)]
    except ValueError:
        addresses = await resolve_host(host)
    if not all(map(is_public_address, addresses)):
        raise LinkNotAllowedError("the host of url has a private or reserved address")
    return addresses
