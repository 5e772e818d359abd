package httpapi

import (
	"encoding/binary"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzClientAddressIgnoresPortAndInterfaceID(f *testing.F) {
	f.Add(uint64(0x20010db800000001), uint64(7), uint16(443))
	f.Fuzz(func(t *testing.T, networkPrefix, interfaceID uint64, port uint16) {
		newAddress := func(interfaceID uint64) netip.Addr {
			return netip.AddrFrom16([16]byte(binary.BigEndian.AppendUint64(binary.BigEndian.AppendUint64(nil, networkPrefix), interfaceID)))
		}
		if newAddress(interfaceID).Is4In6() {
			return
		}

		actual := normalizeClientAddress(netip.AddrPortFrom(newAddress(interfaceID), port).String())

		require.Equal(t, normalizeClientAddress(newAddress(1).String()), actual)
	})
}
