label: Sharing
need: together
keywords: [
  sharing, share, shared, siblings fighting over, won't share, wouldn't share, doesn't share,
  not sharing, hard time sharing, share toys, share crayons, taking turns, take turns, turn taking,
  my turn, your turn, wait her turn, wait his turn, wait their turn, waiting for a turn, grabbing,
  grabs toys, snatching, taking toys, fighting over, fight over toys, arguing over, same toy,
  hogging, possessive, selfish, greedy, generous, generosity, fair play, playing fair, fairness,
  trading, borrowing, lend, mine, want the same, wants the same, both want, squabbling, all want,
  everyone wants, won't let anyone, let anyone touch, let her play with, touch her toys,
  touch his toys, touch her dolls, takes from, takes things, takes other kids, hoard, tug of war,
  who goes first, whose turn, who gets, bickering over, keeps all, give it back, only one,
  ]
hints: [
  turn, grab, take, touch, toy, bicker, squabble, fair, unfair, swap, yank, steal, stole, cousin,
  split, hog,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: hold, mood: frustrated, prop: crayons }
    simple: |
      {hero} did not want to share the crayons.
      + What if they came back broken?
    rich: |
      [young] {hero} had the good crayons, and now someone else wanted them too.
      [else] {hero} had the good markers, and now someone else wanted them too.
      People called it sharing, but it felt a lot like giving things up.
      + What if the blue came back ruined, or never came back at all?
      {they} curled an arm around the box and kept very still.
  - ages: any
    scene: { room: playground, pose: hold, mood: frustrated, prop: ball }
    simple: |
      {hero} did not want to share the ball.
      + “Can I have a turn?” someone had asked.
    rich: |
      There was only one good ball, and {hero} had gotten to it first.
      “Can I have a turn?” asked a kid who had been waiting a while.
      + It was a fair question, which made it all the more annoying.
      {they} held on tight and stared at the ground without answering.
  - ages: young
    scene: { room: classroom, pose: sit, mood: sad, prop: blocks }
    simple: |
      {hero} would not share the blocks.
      + Now the other kids had gone off to play.
    rich: |
      {hero} had managed to keep every last piece for {their} own project.
      The others had given up asking and gone to do something else.
      + Having it all was not as much fun as it had looked.
      {they} sat beside the great big pile, and it was very quiet there.
  - ages: older
    scene: { room: living_room, pose: hold, mood: frustrated }
    simple: |
      {hero} had been asked to share, again.
      + But other people were not as careful.
    rich: |
      {hero} had been asked to share, and had said “in a minute” three times.
      It was not that {they} {were} greedy, but other people had sticky hands.
      + Still, {they} had seen the look on the other kid’s face and could not unsee it.
      {they} kept {their} eyes down, and the fun slowly leaked out of it.
  - ages: any
    scene: { room: living_room, pose: think, mood: frustrated }
    simple: |
      {hero} did not like taking turns.
      + Other turns were long, and {theirs} were short.
    rich: |
      {hero} had noticed something unfair about taking turns.
      Other people’s turns lasted for years, and {theirs} lasted about a blink.
      + The timer said they were the same, but the timer was clearly wrong.
      {they} folded {their} arms and watched the last seconds trickle away.

echoes:
  - ages: any
    simple: |
      Holding on tight would not fix this.
    rich: |
      {hero} had been holding on tight all day, and it had not helped here either.
  - ages: any
    simple: |
      This was as hard for {hero} as sharing.
    rich: |
      For once, here was a turn that {hero} would gladly have given away.
  - ages: any
    simple: |
      {hero} knew how hard waiting could be.
    rich: |
      So this was how it felt to want something and not be able to get it.
  - ages: any
    simple: |
      Maybe a new idea needed a turn.
    rich: |
      {hero}’s first idea had had a long turn, and maybe it was time for another.

endings:
  - ages: any
    scene: { room: living_room, pose: hold, mood: happy, prop: crayons }
    simple: |
      It had been more fun with {companion} there.
      + Maybe toys were like that too.
      “Come and share,” {hero} called to the kids.
    rich: |
      Things had gone better with {companion} along, so {hero} put out the best colors for everyone.
      Another kid took the blue and drew something {they} never would have thought of.
      + The blue came back a bit more worn and perfectly fine.
      They traded back and forth until the whole page was full.
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      {hero} knew a new game, called {land}.
      + It did not work with just one.
      So {they} shared, and each kid got a turn.
    rich: |
      {hero} picked up a ball and looked for someone who needed a turn.
      “Your turn,” {they} called, thinking of {companion}, and let it go.
      + That was the hard part, and it only lasted a second.
      The ball came flying right back, and {they} sent it off again.
  - ages: any
    scene: { room: classroom, pose: sit, mood: happy, prop: blocks }
    simple: |
      Making {companion} happy had made {hero} happy too.
      + Would sharing feel just as good?
      So {they} gave a kid a turn.
    rich: |
      Giving {companion} a hand had cost nothing, so {hero} split the toys into two piles.
      {they} kept one special piece, because that was allowed.
      + The rest looked like more, somehow, once it was spread around.
      “These are for you,” {they} said, and slid a pile across.
  - ages: any
    scene: { room: living_room, pose: sit, mood: happy }
    simple: |
      {hero} had enjoyed {companion}’s company more than playing alone.
      + Each turn would be one song long.
      So {they} chose to share and take turns.
    rich: |
      {hero} came up with a rule that each turn would last one song.
      Whoever was waiting got to pick it, so nobody was stuck doing nothing.
      + Nobody had ever looked forward to waiting before.
      {they} made up one about {companion}, and at the end {they} handed over the turn.
