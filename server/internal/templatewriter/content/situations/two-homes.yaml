label: Two homes
need: comfort
keywords: [
  two homes, two houses, two bedrooms, two families, both houses, other house, between houses,
  switching houses, back and forth, divorce, divorced, getting divorced, parents divorcing,
  parents separated, parents separating, we are separating, split up, splitting up, broke up,
  custody, shared custody, co-parenting, coparenting, mom's house, dad's house, weekend with dad,
  weekend with mom, dad moved out, mom moved out, handover, visitation, stepmom, stepdad,
  stepparent, stepfamily, blended family, living apart, we separated, our separation,
  about the divorce, my ex, ex husband, ex wife, half the week, every other week,
  every other weekend, week on week off, dad's place, mom's place, dad's apartment, mom's apartment,
  dad's weekend, mom's weekend, at his dad's, at her dad's, at his mom's, at her mom's,
  don't live together, not together anymore, no longer together, two beds, stepfather, stepmother,
  stepsister, stepbrother, remarried, parenting time, parents split, switches to dad's,
  switches to mom's, goes to dad's, goes to mom's, nights at dad's, nights at mom's,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: sad, prop: backpack }
    simple: |
      [group] Some of {hero} had two homes to pack for.
      [else] {hero} had to pack for {their} other home.
      + {they} did not feel ready to switch.
    rich: |
      [group] Some of {hero} had two homes, and today was the day for switching.
      [else] {hero} had two homes, and today was the day for switching.
      Whatever {they} packed, the thing {they} needed would be at the other one.
      + The bag had made the trip so often that it could have gone alone.
      {they} sat on the bed with the zipper halfway closed.
  - ages: any
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      [group] Some of {hero} had two homes, and missed one.
      [else] At one home, {hero} missed the other.
      + And at the other, {they} missed this one.
    rich: |
      [group] Some of {hero} had two homes, and always missed someone in the other.
      [else] Whichever home {hero} {was} in, {they} missed someone in the other.
      It was like a blanket too short to cover both ends.
      + {they} did not always say so, in case it made anyone sad.
      {they} looked out at the road that ran between the two.
  - ages: any
    scene: { room: kitchen, pose: think, mood: worried }
    simple: |
      [group] Some of {hero} had two homes, and it felt odd.
      [else] Now {hero} had two homes, and it felt odd.
      + The cups and the rules were not the same.
    rich: |
      [group] Some of {hero} used to have one home, and now they had two.
      [else] There used to be one home, and now {hero} had two to keep track of.
      The spoons were in different drawers, and so were the rules.
      + Sometimes {they} woke up and had to wait to find out where {they} {were}.
      {they} stared at the calendar, with its days in two colors.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: worried, prop: crayons }
    simple: |
      [group] Some of {hero} had two homes to draw.
      [else] {hero} had two homes, but one page to draw on.
      + The crayon stopped in the air.
    rich: |
      [group] {hero} were drawing their homes, and some had run into a problem.
      [else] {hero} had set out to draw home and had run into a problem.
      There were two now, and neither one should have to go second.
      + Nobody had asked {them} to choose, but it felt that way sometimes.
      The pencil hung over the middle of the page and did not move.

echoes:
  - ages: any
    simple: |
      {hero} felt pulled two ways, like between homes.
    rich: |
      {hero} felt pulled two ways at once, and {they} knew that feeling well.
  - ages: any
    simple: |
      {hero} knew there was more than one way.
    rich: |
      {hero} knew from having two homes that there is always another way.
  - ages: any
    simple: |
      {hero} felt muddled, like on switching days.
    rich: |
      Like having two homes, this was not {hero}’s fault, and that helped.
  - ages: any
    simple: |
      {hero} wished for a hug from both homes.
    rich: |
      {hero} thought of two front doors, with a light left on at each.

endings:
  - ages: any
    scene: { room: bedroom, pose: hold, mood: happy, prop: backpack }
    simple: |
      {hero} packed up the story of {companion}.
      + The love did not need to be packed.
      [group] One home or two, a hug was waiting.
      [else] A hug was waiting at the other home.
    rich: |
      {hero} packed some socks, a book, and the whole story of {companion}.
      There was no need to pack being loved, since both homes kept plenty.
      + The bag felt lighter than usual on the way.
      [group] One door or two, each of them had a hug waiting behind it.
      [else] At the other door, {they} barely had to knock before it flew open.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm }
    simple: |
      {hero} told a grown-up all about {companion}.
      + “It’s okay to love both,” said {their} grown-up.
      [group] Those with two homes told it twice!
      [else] Then {they} called the other home to tell it twice!
    rich: |
      [group] {companion} had spoken up, so some of {hero} admitted to missing their other home.
      [else] {companion} had said what was wrong, so {hero} admitted to missing the other home.
      The grown-up said that was fine, and that loving both took nothing from either.
      + Having two homes was a grown-up choice, and no child had caused it.
      So {they} called the other home and told the adventure all over again.
  - ages: any
    scene: { room: bedroom, pose: hold, mood: happy, prop: crayons }
    simple: |
      [group] {hero} drew all their homes, with {companion} in between.
      [else] {hero} drew both homes, with {companion} in between.
      + There was room on the page for them all.
      Each door got a big red heart.
    rich: |
      [group] {hero} turned their pages sideways, and two homes fit as well as one.
      [else] {hero} turned a page sideways, and both homes fit with room to spare.
      {they} drew {themself} on the path between, with an arm out to each.
      + Then {they} made a copy, since there were two fridges to think of.
      {companion} went on the path too, and {they} hung it up by the bed.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: happy, prop: star }
    simple: |
      [group] {hero} had brought lots of {things} from {land}.
      [else] {hero} had brought two {things} from {land}.
      + Each one was just right.
      [group] There was one for each home.
      [else] {they} kept one at each home.
    rich: |
      [group] Those of {hero} who had two homes chose two small stones each.
      [else] {hero} chose two small stones that were almost, but not quite, alike.
      One would stay here, and one would live beside the other bed.
      + Whichever {they} woke up next to, it would mean {they} {were} home.
      They both came from {land}, and {they} slipped the second one into the bag.
