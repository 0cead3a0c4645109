package companion

import (
	"fmt"
	"regexp"
	"strings"
)

var phraseSymbolPattern = regexp.MustCompile(`\{\w+\}|[a-z0-9#*]+|\.\.\.|\S`)

// A term is a symbol (a word, wildcard, gap or clause end) or, when symbol is empty, a nested choice.
type term struct {
	symbol string
	choice choice
}

// A choice is a list of alternatives, each a sequence of terms.
type choice [][]term

// mustParsePhrases returns the choice among phrases, in the syntax that docs/crisis-matching.md defines.
// It panics on an unbalanced bracket or a name that wordGroups lacks.
func mustParsePhrases(phrases []string, wordGroups map[string][]string) choice {
	var parsed choice
	for _, phrase := range phrases {
		parser := phraseParser{phrase, phraseSymbolPattern.FindAllString(phrase, -1), wordGroups}
		parsed = append(parsed, parser.parseChoice("")...)
	}
	return parsed
}

type phraseParser struct {
	phrase     string
	symbols    []string
	wordGroups map[string][]string
}

// parseChoice consumes symbols through closingBracket, or all of them when closingBracket is empty.
func (p *phraseParser) parseChoice(closingBracket string) choice {
	var parsed choice
	var sequence []term
	for symbol := p.readSymbol(); symbol != closingBracket; symbol = p.readSymbol() {
		switch {
		case symbol == "" || symbol == ")" || symbol == "]":
			panic(fmt.Sprintf("phrase %q has an unbalanced bracket", p.phrase))
		case symbol == "|":
			parsed, sequence = append(parsed, sequence), nil
		case symbol == "(":
			sequence = append(sequence, term{choice: p.parseChoice(")")})
		case symbol == "[":
			sequence = append(sequence, term{choice: append(p.parseChoice("]"), nil)})
		case strings.HasPrefix(symbol, "{"):
			group, isDefined := p.wordGroups[strings.Trim(symbol, "{}")]
			if !isDefined {
				panic(fmt.Sprintf("phrase %q uses undefined word group %s", p.phrase, symbol))
			}
			sequence = append(sequence, term{choice: mustParsePhrases(group, p.wordGroups)})
		default:
			sequence = append(sequence, term{symbol: symbol})
		}
	}
	return append(parsed, sequence)
}

// readSymbol consumes the next symbol. It returns "" at the end of the phrase.
func (p *phraseParser) readSymbol() string {
	if len(p.symbols) == 0 {
		return ""
	}
	symbol := p.symbols[0]
	p.symbols = p.symbols[1:]
	return symbol
}
