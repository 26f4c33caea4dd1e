package searchindex

// signature is a Bloom filter of the byte pairs of a text. Comparing two is many times faster than
// searching the text, and excludes most of those that lack a word.
type signature [4]uint64

func buildSignature(texts ...string) signature {
	var result signature
	for _, text := range texts {
		for byteIndex := 1; byteIndex < len(text); byteIndex++ {
			bitIndex := 31*text[byteIndex-1] + text[byteIndex]
			result[bitIndex/64] |= 1 << (bitIndex % 64)
		}
	}
	return result
}

func (s *signature) hasAllBits(other *signature) bool {
	for wordIndex, bits := range other {
		if s[wordIndex]&bits != bits {
			return false
		}
	}
	return true
}
