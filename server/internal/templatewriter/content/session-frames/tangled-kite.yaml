ages: any
pages:
  before:
    scene: { room: bedroom, pose: hold, mood: calm, prop: kite }
    simple: |
      {hero} had made a kite.
      [interest] Its pictures were all about {interest}.
      [else] It had a big orange sun on it.
      But its string was one big knot.
      + Pulling just made it tighter.
    rich: |
      On the back of {hero}’s door hung a kite that had flown just once.
      {they} had made it with Miss Faye, who ran the craft club.
      [interest] Anyone who saw the paintings on it could tell that {they} loved {interest}.
      [else] It was painted with an orange sun, so it could bring its own weather.
      + It had come down in a hedge, and the kite itself had been fine.
      The string, though, was now one knot as big as a fist.
      + Somewhere inside there were two ends, but nobody had seen them lately.
      Now and then {hero} gave it a yank, which made it worse.
  talk:
    scene: { pose: sit, mood: frustrated }
    simple: |
      “All knotted up?” asked {adult}.
      {hero} nodded hard.
      “I’ll hold one end while you look.”
      + That made it a little looser.
    rich: |
      “You look all knotted up,” {adult} said, low enough to keep it private.
      “I keep pulling at it, and it gets tighter,” said {hero}.
      + {their} voice had a knot in it too.
      {adult} did not grab for it or say that it was simple.
      “That sounds tiring, so how about I just hold one end for now?”
      + {hero} gave the smallest nod that could still be seen.
      It was the same knot, but it had some slack in it.
  after:
    scene: { room: classroom, pose: sit, mood: calm, prop: rope }
    simple: |
      {hero} took the knot to Miss Faye at art club.
      The two of them talked about {trouble}.
      One loop slid free, then two.
      + “You have good knot hands,” she said.
    rich: |
      {hero} brought the knot along to the next craft club.
      As they both picked at it, {hero} told Miss Faye about {trouble}.
      + She asked only two questions, and both were good ones.
      “So you quit yanking and found one loop,” she said.
      {hero} looked down, and there was a yard of loose string in {their} lap.
      + {they} had not even noticed {their} fingers doing it.
  close:
    scene: { room: playground, pose: cheer, mood: happy, prop: kite }
    simple: |
      Loop by loop, {hero} got the string free.
      One small knot stayed in.
      The kite flew high, knot and all.
      + {they} could feel it tug.
    rich: |
      It took {hero} many tries, one loop at a time, to free the kite string.
      One small, hard knot would not come out, so {they} let it stay.
      On the next windy day, {they} took the kite to the field.
      + It dipped twice, thought about the hedge and then began to climb.
      {they} felt the knot bump through {their} fingers as the line ran out.
      + For a while {they} could still see it, a dot on the long curve of string.
      Up it went with all the rest, and the kite flew anyway.
