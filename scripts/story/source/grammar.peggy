// The shape of a story file. It accepts any text: a line that fits nowhere comes back as a stray,
// so that one mistake hides no other. The input has \n line ends and single spaces, none trailing.
// Conditions and markup are left as text for modules/story, whose parsers the app shares.

File
  = Skip* head:(@(Declaration / !Heading @Line) Skip*)* scenes:Scene*
    {
      return {
        declarations: head.filter((entry) => entry.kind),
        strays: head.filter((entry) => !entry.kind),
        scenes,
      }
    }

Declaration
  = line:Here _ kind:Kind " " key:$[^ :\n]+ _ ":" _ text:Rest fields:Field*
    { return { line, kind, key, text, fields } }

Kind
  = "attribute" / "resource" / "relationship" / "faction" / "weapon" / "item" / "flag"
  / "condition" / "chapter"

Scene
  = line:Here id:Heading
    prose:(Comment* !(Heading / Choice / Ending) @Line)* Comment*
    foot:(@(Choice / Ending / !Heading @Line) Skip*)*
    {
      return {
        line,
        id,
        prose,
        choices: foot.filter((entry) => entry.kind === 'choice'),
        endings: foot.filter((entry) => entry.kind === 'ending'),
        strays: foot.filter((entry) => !entry.kind),
      }
    }

Heading
  = _ "##" _ @Rest

Choice
  = line:Here _ "- " label:ChoiceLabel "->" _ target:$[^ \n]+ "\n" fields:Field*
    { return { kind: 'choice', line, ...label, target, fields } }

ChoiceLabel
  = "else " id:ChoiceId text:ChoiceText? { return { id, text: text ?? '', isFallback: true } }
  / !("else" _ ":") id:ChoiceId text:ChoiceText { return { id, text, isFallback: false } }

ChoiceId
  = @$[a-z0-9_]+ _

ChoiceText
  = ":" text:$(!"->" !"\n" @.)* { return text.trim() }

Ending
  = line:Here _ "ending:" _ text:Rest { return { kind: 'ending', line, text } }

Field
  = Skip* !Ending line:Here " " name:$[a-z]+ _ ":" _ text:Rest { return { line, name, text } }

Line
  = line:Here text:Rest { return { line, text } }

Skip
  = "\n" / Comment

Comment
  = _ "//" Rest

// Nearly every character passes through here, and [^\n] would run a regular expression on each.
Rest
  = @$(!"\n" @.)* "\n"

Here
  = "" { return options.lineAt(offset()) }

_
  = " "?

// The text of a `do:` line.
Effects
  = Effect|1.., _ "," _|

Effect
  = op:Verb " " key:Key { return { op, key } }
  / key:Key _ "=" _ value:$("-"? [0-9]+) { return { op: 'set', key, value: Number(value) } }
  / key:Key _ sign:[+-] _ size:$[0-9]+ { return { op: 'add', key, value: Number(sign + size) } }

Verb
  = "set" { return 'flagOn' }
  / "clear" { return 'flagOff' }
  / "gain" { return 'addItem' }
  / "lose" { return 'removeItem' }

Key
  = $[a-z0-9_]+
